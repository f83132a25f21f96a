#!/usr/bin/env node
// Serves the built app to this computer alone.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

// The browser keeps one library per port, so moving to a free port would show an empty library.
const port = Number(process.env.SETLIST_PORT ?? 4747);
const www = process.env.SETLIST_WWW ?? fileURLToPath(new URL('../www', import.meta.url));

createServer(sirv(www, { dev: true, etag: true }))
  .on('error', (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. The browser keeps your library under this port, so stop the program that uses it and try again.`
        : `The app could not be served: ${error.message}`,
    );
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () => console.log(`Setlist is at http://localhost:${port}/`));
