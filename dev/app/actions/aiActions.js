/** Switches the dev server's AI engine for the signed-in account. */
function setAiMode({ services }, { mode, delayMs }) {
  return services.apiClient.sendRequest({
    method: 'POST',
    url: '/dev/ai',
    data: { mode, delayMs },
  });
}

function createModeAction(label, mode) {
  return { label, run: (app) => setAiMode(app, { mode }) };
}

/** A browser never asks for the camera, so this is the only way to see a denial there. */
function denyCamera({ services }) {
  const getDeniedPermission = async () => ({ status: 'denied', canAskAgain: false });
  Object.assign(services.camera, {
    getPermission: getDeniedPermission,
    requestPermission: getDeniedPermission,
    openSettings: () => {},
  });
}

export const AI_ACTIONS = {
  setAiMode: { run: setAiMode },
  makeAiReal: createModeAction('AI uses the real engines', 'real'),
  makeAiFixed: createModeAction('AI returns fixed items', 'fixed'),
  makeAiSlow: createModeAction('AI times out', 'delay'),
  makeAiFail: createModeAction('AI fails', 'fail'),
  makeAiEmpty: createModeAction('AI recognises nothing', 'empty'),
  denyCamera: { label: 'Deny the camera until reload', run: denyCamera },
};
