/** Plays the system's picker with the browser's. Gives no file when it is closed. */
export const chooseFiles = ({ accept, multiple }) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });
