/** The browser entry point. At phone width it shows the app; wider, it frames this same page. */
import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {createPreviewPhone} from './createPreviewPhone';
import {PreviewPage} from './panel/PreviewPage';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root')!);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<PreviewPage />);
} else {
  createPreviewPhone().then(phone => {
    window.phone = phone;
    root.render(<App adapters={phone.adapters} />);
    window.parent.postMessage('phoneReady', window.location.origin);
  });
}
