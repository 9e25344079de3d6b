/** The colors, radii and type sizes are the app's, from mobile/src/constants. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #ffffff; --surface: #faf4ed; --raised: #ffffff; --border: #ece5dc;
  --text: #1d1a17; --secondary: #6b6259;
  --accent: #5b54b8; --accent-surface: #eeecfb; --on-accent: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #151413; --surface: #211f1d; --raised: #2b2825; --border: #34302c;
    --text: #f2eee9; --secondary: #aba298;
    --accent: #b4b1f4; --accent-surface: #2b2945; --on-accent: #17153a;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 34rem; margin: 0 auto; background: var(--background); color: var(--text);
  font: 1rem/1.5 Pretendard, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere;
}
img { display: block; width: 100%; height: auto; }
main { display: grid; gap: 0.75rem; padding: 1.25rem; }
h1 { font-size: 1.625rem; line-height: 1.3; }
h2 { margin-top: 0.75rem; font-size: 1.0625rem; }
header, section { display: grid; gap: 0.25rem; }
p, ul { color: var(--secondary); }
ul { display: grid; gap: 0.25rem; padding-left: 1.25rem; }
.brand { color: var(--accent); font: 1.125rem/1.5 Literata, 'Gowun Batang', Georgia, serif; }
.invite {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0.5rem;
  margin-top: 0.25rem; padding: 0.75rem 1rem; border-radius: 1.25rem; background: var(--surface);
}
.invite p { font-size: 0.8125rem; }
#code { font-size: 1.375rem; letter-spacing: 0.14em; user-select: all; -webkit-user-select: all; }
#copy {
  min-height: 2.75rem; padding: 0 1rem; border: 1px solid var(--border); border-radius: 2rem;
  background: var(--raised); color: inherit; font: inherit; font-weight: 600; cursor: pointer;
}
.button {
  display: grid; place-items: center; min-height: 3.25rem; padding: 0.5rem 1rem; border-radius: 1rem;
  background: var(--surface); color: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
.primary { background: var(--accent); color: var(--on-accent); }
.button:active, #copy:active { opacity: 0.7; }
ol { display: grid; gap: 0.75rem; margin-bottom: 0.25rem; padding: 0; list-style: none; counter-reset: step; }
ol li { display: flex; align-items: center; gap: 0.75rem; }
ol li::before {
  counter-increment: step; content: counter(step); flex: none; width: 1.75rem; border-radius: 50%;
  background: var(--accent-surface); color: var(--accent);
  font-size: 0.8125rem; font-weight: 700; line-height: 1.75rem; text-align: center;
}
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 0 0.75rem 1.25rem; }
footer a { padding: 0.8rem 0.5rem; color: var(--secondary); font-size: 0.8125rem; text-decoration: none; }
`;
