export { newId } from '../../src/services/device/ids';
