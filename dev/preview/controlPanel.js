import {
  getControls,
  setControls,
  subscribeToControls,
} from '../standIns/controls';
import {encodeBlob} from '../standIns/files';

const form = document.querySelector('form');
const frame = document.querySelector('iframe');

function showControls(controls) {
  Object.entries(controls)
    .filter(([name]) => name in form.elements)
    .forEach(([name, value]) => {
      form.elements[name].value = value ?? '';
    });
}

async function handleChange({target: {name, value, files}}) {
  if (name === 'screenSize') {
    [frame.width, frame.height] = value.split('x');
  } else if (name === 'pictureFile') {
    setControls({picture: await encodeBlob(files[0])});
  } else if (name === 'isOnline') {
    setControls({isOnline: value === 'true'});
  } else {
    setControls({[name]: value});
  }
}

form.addEventListener('change', handleChange);
form.addEventListener('submit', event => event.preventDefault());
subscribeToControls(showControls);
showControls(getControls());
