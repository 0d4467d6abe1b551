const KEY = 'session';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}
