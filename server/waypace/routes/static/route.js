import {createMap} from '../web/map.js';

const coordinates = JSON.parse(document.getElementById('route').dataset.coordinates);

createMap(document.getElementById('map')).showFeatures({
  polylines: [coordinates],
  markers: [
    {...coordinates.at(-1), kind: 'finish'},
    {...coordinates[0], kind: 'start'},
  ],
});
