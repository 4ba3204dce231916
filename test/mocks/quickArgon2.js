// Real Argon2id at its lowest cost, for tests that derive many keys. The stated cost still changes the key.
const real = jest.requireActual('@noble/hashes/argon2.js');

module.exports = {
  ...real,
  argon2idAsync: (passphrase, salt, { m, t, p, ...rest }) =>
    real.argon2idAsync(passphrase, salt, { ...rest, m: 8, t: 1, p: 1, personalization: [m, t, p].join() }),
};
