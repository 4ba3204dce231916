<p>Your Eyefolk code: <strong>{{ .Token }}</strong></p>
<p>Type it into the app. If you did not ask for it, ignore this message.</p>
