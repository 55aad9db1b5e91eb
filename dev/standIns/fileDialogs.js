import {encodeBlob} from './files';

export const filePicker = {
  async pickSpreadsheet() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.txt,.xlsx',
    });
    const file = await new Promise(resolve => {
      input.onchange = () => resolve(input.files[0]);
      input.oncancel = () => resolve(null);
      input.click();
    });
    if (!file) {
      return null;
    }
    const {name, type, size} = file;
    return {uri: await encodeBlob(file), name, type, size};
  },
};

/** Sharing a file downloads it. */
export const share = {
  async shareFile({uri, fileName}) {
    const link = document.createElement('a');
    Object.assign(link, {href: uri, download: fileName}).click();
  },
};
