import { openApp, tap, type } from './phone';

export async function startCheck(options = {}) {
  const app = await openApp({ path: '/symptoms', ...options });
  await tap('Start a check');
  return app;
}

export async function choose(name) {
  await tap(name);
  await tap('A few hours');
  await tap('Mild');
  await tap('Done');
}

export async function searchAndChoose(words, name = words) {
  await type(/^Search/, words);
  await choose(name);
}
