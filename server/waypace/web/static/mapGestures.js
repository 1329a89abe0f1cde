const WHEEL_PX_PER_ZOOM_LEVEL = 200;
const ARROW_KEY_OFFSETS_PX = {
  ArrowLeft: {x: 80, y: 0},
  ArrowRight: {x: -80, y: 0},
  ArrowUp: {x: 0, y: 80},
  ArrowDown: {x: 0, y: -80},
};

function measurePointers(pointers) {
  const [first, second = first] = pointers.values();
  return {
    midpoint: {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2},
    spanPx: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
  };
}

/** Reports drags, pinches, wheel turns, double clicks and arrow keys as camera gestures. */
export function addGestureListeners(viewport, onGesture) {
  const pointers = new Map();

  function getPosition(event) {
    const {left, top} = viewport.getBoundingClientRect();
    return {x: event.clientX - left, y: event.clientY - top};
  }

  viewport.addEventListener('pointerdown', event => {
    viewport.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, getPosition(event));
  });
  viewport.addEventListener('pointermove', event => {
    if (pointers.has(event.pointerId)) {
      const previous = measurePointers(pointers);
      const current = measurePointers(pointers.set(event.pointerId, getPosition(event)));
      const zoomChange = Math.log2(current.spanPx / previous.spanPx);
      onGesture({from: previous.midpoint, to: current.midpoint, zoomChange});
    }
  });
  viewport.addEventListener('lostpointercapture', event => pointers.delete(event.pointerId));
  viewport.addEventListener('dblclick', event => {
    onGesture({from: getPosition(event), zoomChange: 1});
  });
  viewport.addEventListener('wheel', event => {
    event.preventDefault();
    onGesture({from: getPosition(event), zoomChange: -event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL});
  });
  viewport.addEventListener('keydown', event => {
    if (event.key in ARROW_KEY_OFFSETS_PX) {
      event.preventDefault();
      onGesture({from: {x: 0, y: 0}, to: ARROW_KEY_OFFSETS_PX[event.key]});
    }
  });
}
