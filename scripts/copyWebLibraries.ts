/** Copies the libraries of the server's web pages into its package, which installs without npm. */
import {cpSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'server/waypace/web/static/vendor';
const FILES_BY_PACKAGE = {
  leaflet: ['LICENSE', 'dist/leaflet.css', 'dist/leaflet.js'],
  'socket.io-client': ['LICENSE', 'dist/socket.io.esm.min.js'],
};

for (const [packageName, files] of Object.entries(FILES_BY_PACKAGE)) {
  for (const file of files) {
    cpSync(
      path.join('node_modules', packageName, file),
      path.join(OUTPUT_DIRECTORY, packageName, path.basename(file)),
    );
  }
}
