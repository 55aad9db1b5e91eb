import {IMAGE_BASE64} from './builders';

// React Native has FileReader, with which the API client reads an image; Node does not.
global.FileReader ??= class {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
};

export function replyWithImage() {
  return new Response(Buffer.from(IMAGE_BASE64, 'base64'), {
    headers: {'Content-Type': 'image/png'},
  });
}
