import { sceneSvg } from '../reports/sceneSvg';
import { download } from './download';
import type { Photos } from './photosContract';

/** As on a phone's screen, and sharp on a projector. */
const PIXELS_PER_POINT = 3;

export const photos: Photos = {
  savedMessage: 'Graph downloaded',
  async add({ name, scene }) {
    const image = new Image();
    image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(sceneSvg(scene))}`;
    await image.decode();
    const [width, height] = [scene.width * PIXELS_PER_POINT, scene.height * PIXELS_PER_POINT];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    download(canvas.toDataURL('image/png'), `${name}.png`);
    return true;
  },
};
