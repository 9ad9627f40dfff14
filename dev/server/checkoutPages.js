const STYLE = `
  body { margin: 0; padding: 48px 16px; background: #eff7ee; color: #1a1d1e;
    font: 500 15px/22px system-ui, sans-serif; }
  main { max-width: 360px; margin: auto; padding: 24px; background: #fff; border-radius: 24px; }
  h1 { margin-top: 0; font-size: 22px; }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 16px; background: #256f2b;
    color: #fff; font: 600 16px system-ui, sans-serif; cursor: pointer; }`;

function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE}</style>
  <main><h1>${title}</h1>${content}</main>
</html>`;
}

export function renderCheckoutPage({ interval, priceMinor, currency }) {
  const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  const price = priceFormat.format(priceMinor / 100);
  // A form without an action posts to the page's own URL, which names the account and the plan.
  return renderPage(
    'Development checkout',
    `<p>Tallybag Pro, ${price} a ${interval}. No money is taken.</p>
     <form method="post"><button>Pay</button></form>`,
  );
}

export function renderReceiptPage() {
  return renderPage('You’re Pro', '<p>Close this page and go back to Tallybag.</p>');
}

export function renderPortalPage() {
  return renderPage(
    'Development billing portal',
    '<p>Cancel or lapse the subscription with the developer controls in the app.</p>',
  );
}
