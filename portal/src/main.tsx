import { createCallAdapters } from './features/call/adapters';
import { renderPortal } from './shell/renderPortal';

renderPortal(createCallAdapters());
