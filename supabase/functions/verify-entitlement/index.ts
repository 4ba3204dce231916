import { answer } from './handler.ts';

Deno.serve(request => answer(request, name => Deno.env.get(name)));
