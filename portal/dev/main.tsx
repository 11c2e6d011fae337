import { renderPortal } from '../src/shell/renderPortal';
import { createCallStandIns } from './call';

renderPortal(createCallStandIns());
