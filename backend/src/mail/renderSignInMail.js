import { formatLongSignInCode, LONG_SIGN_IN_CODE_LENGTH } from '@tallybag/common';

const FONT_FAMILY = "'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";
const SHORT_CODE_STYLE = 'font-size: 34px; letter-spacing: 8px';
const LONG_CODE_STYLE = 'font-size: 18px';

// Mail clients support only table layout and inline styles reliably.
function renderHtml({ code, codeStyle, instruction, expiry, disclaimer }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sign in to Tallybag</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #EFF7EE">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; font-family: ${FONT_FAMILY}; color: #1A1D1E">
      <tr>
        <td style="padding: 20px 28px; background: #1B4332; border-radius: 24px 24px 0 0;
          font-size: 22px; font-weight: 800; color: #FFFFFF">Tallybag</td>
      </tr>
      <tr>
        <td style="padding: 28px; background: #FFFFFF; border-radius: 0 0 24px 24px;
          font-size: 15px; line-height: 22px">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">Your sign-in code</h1>
          <p style="margin: 0">${instruction}</p>
          <p style="margin: 20px 0; padding: 20px 0; background: #E1F2E1; border-radius: 16px;
            ${codeStyle}; font-weight: 800; line-height: 40px;
            text-align: center; color: #1B4332">${code}</p>
          <p style="margin: 0 0 8px">${expiry}</p>
          <p style="margin: 0; color: #535F66">${disclaimer}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`;
}

export function renderSignInMail({ code: digits, lifetimeMinutes }) {
  const isLongCode = digits.length === LONG_SIGN_IN_CODE_LENGTH;
  const code = isLongCode ? formatLongSignInCode(digits) : digits;
  const codeStyle = isLongCode ? LONG_CODE_STYLE : SHORT_CODE_STYLE;
  const instruction = 'Enter this code in Tallybag to sign in.';
  const expiry = `It works once, for the next ${lifetimeMinutes} minutes. Don’t share it with anyone.`;
  const disclaimer = 'If you didn’t ask for a code, you can ignore this email.';
  return {
    subject: `${code} is your Tallybag sign-in code`,
    text: [instruction, code, expiry, disclaimer].join('\n\n'),
    html: renderHtml({ code, codeStyle, instruction, expiry, disclaimer }),
  };
}
