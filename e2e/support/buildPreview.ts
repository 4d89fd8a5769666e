import { request, type FullConfig } from '@playwright/test';

/** Requests the bundle once, so that no test's timeout includes the build and a build error is reported once. */
export default async function buildPreview({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({ baseURL: projects[0]?.use.baseURL, timeout: 0 });
  const response = await client.get('/dev/preview/index.bundle?platform=web&dev=false&minify=false');
  if (!response.ok()) {
    throw new Error(`The preview bundle failed to build: ${(await response.json()).message}`);
  }
  await client.dispose();
}
