/* eslint-env browser */

const appWindow = document.querySelector('iframe').contentWindow;
const switchInputs = document.querySelectorAll('[data-switch]');
const faultSelect = document.querySelector('#server-fault');

function showSwitches() {
  const switches = JSON.parse(localStorage.getItem('switches') ?? '{}');
  for (const input of switchInputs) {
    const value = switches[input.dataset.switch];
    if (input.type === 'checkbox') {
      input.checked = value;
    } else {
      input.value = value ?? '';
    }
  }
}

function relaunchApp(launchOptions) {
  const query = new URLSearchParams({launch: JSON.stringify(launchOptions)});
  appWindow.location.replace(`/app?${query}`);
}

async function requestServerFault(options) {
  const {backupServerUrl} = await (await fetch('/config.json')).json();
  return fetch(`${backupServerUrl}/dev/fault`, options);
}

for (const input of switchInputs) {
  input.addEventListener('change', () => {
    appWindow.preview.services.switches[input.dataset.switch] =
      input.type === 'checkbox' ? input.checked : input.value || null;
  });
}
for (const button of document.querySelectorAll('[data-profile]')) {
  button.addEventListener('click', () =>
    relaunchApp({profile: button.dataset.profile}),
  );
}
document
  .querySelector('#reset')
  .addEventListener('click', () => relaunchApp({isOnboarded: false}));
document
  .querySelector('#late-purchase')
  .addEventListener('click', () =>
    appWindow.preview.services.billing.completeLatePurchase(),
  );
faultSelect.addEventListener('change', () =>
  requestServerFault({
    method: 'PUT',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({fault: faultSelect.value}),
  }),
);

window.addEventListener('storage', showSwitches);
showSwitches();
requestServerFault().then(async response => {
  faultSelect.value = (await response.json()).fault;
});
