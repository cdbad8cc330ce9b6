import type { Shot } from './shot';

/** Opens a screen with these answers to its calls, for a state that takes minutes, or a second phone, to reach. */
export function openStaged(screen: string, answers: Record<string, () => unknown>): Shot['act'] {
  return async (page, apiUrl) => {
    for (const [path, answer] of Object.entries(answers)) {
      await page.route(
        (url) => url.origin + url.pathname === apiUrl + path,
        (route) => route.fulfill({ json: answer(), headers: { 'access-control-allow-origin': '*' } }),
      );
    }
    await page.goto(screen);
    await page.getByRole('button').first().waitFor();
  };
}
