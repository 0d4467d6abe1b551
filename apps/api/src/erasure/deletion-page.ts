import { formatPhone, LANGUAGES, type Language } from '@rural-cargo/shared';
import escapeHtml from 'escape-html';
import { PAGE_TEXTS, type PageProblem } from './deletion-page-texts';

export interface PageState {
  step: 'number' | 'code' | 'done' | 'noAccount';
  phone: string;
  problem?: PageProblem;
}

const STYLE = `
  body { margin: 0; background: #0A0E14; color: #F4F6F9; font: 1.0625rem/1.55 system-ui, sans-serif }
  main { max-width: 30rem; margin: auto; padding: 0.5rem 1rem 2rem }
  nav { display: flex; gap: 1.25rem }
  a { color: #FF8A33; display: inline-block; padding: 0.6rem 0 }
  a[aria-current] { color: inherit; text-decoration: none }
  h1 { font-size: 1.5rem; line-height: 1.3 }
  ul { padding-left: 1.25rem; color: #C3CAD4 }
  li + li { margin-top: 0.5rem }
  form, [role=status] { background: #161C26; border-radius: 1rem; padding: 1rem }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; margin-top: 0.5rem;
    border-radius: 0.75rem; padding: 0.5rem 0.75rem; font: inherit }
  input { background: #0A0E14; color: inherit; border: 1px solid #9AA4B2 }
  button { margin-top: 1rem; background: #FF6B00; color: #0A0D12; border: 0; font-weight: 700 }
  button:active { background: #CC5500 }
  [role=alert] { color: #FCA5A5; margin: 0.5rem 0 0 }
  [role=status] { color: #4ADE80 }`;

function stepOf(language: Language, { step, phone, problem }: PageState): string {
  const texts = PAGE_TEXTS[language];
  if (step === 'done' || step === 'noAccount') return `<p role="status">${texts[step]}</p>`;
  const alert = problem ? `<p role="alert">${texts.problems[problem]}</p>` : '';
  if (step === 'number') {
    return `<form method="post">
      <label>${texts.phone}
        <input name="phone" type="tel" autocomplete="tel" required value="${escapeHtml(phone)}"></label>
      ${alert}<button>${texts.sendCode}</button></form>`;
  }
  return `<form method="post">
    <input name="phone" type="hidden" value="${escapeHtml(phone)}">
    <label>${texts.code} ${escapeHtml(formatPhone(phone)).replaceAll(' ', '&nbsp;')}
      <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus></label>
    ${alert}<button>${texts.confirm}</button></form>
    <a href="?language=${language}">${texts.startAgain}</a>`;
}

export function deletionPage(language: Language, state: PageState): string {
  const { title, facts } = PAGE_TEXTS[language];
  const links = LANGUAGES.map((one) => {
    const current = one === language ? ' aria-current="page"' : '';
    return `<a href="?language=${one}" lang="${one}"${current}>${PAGE_TEXTS[one].languageName}</a>`;
  });
  const list = `<ul>${facts.map((fact) => `<li>${fact}</li>`).join('')}</ul>`;
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style></head>
<body><main><nav>${links.join('')}</nav><h1>${title}</h1>
${stepOf(language, state)}${state.step === 'noAccount' ? '' : list}</main></body></html>`;
}
