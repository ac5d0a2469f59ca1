import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { getInvitationContract } from '@domain/links/contracts';
import { legalPageNameSchema } from '@domain/links/legal/legalPage';
import { LEGAL_PAGES } from '@domain/links/legal/legalPages';
import type { HttpRequest } from '@server/lib/feature';
import { createTestServer } from '@test/server/testServer';

import { serveLinks } from './serveLinks';

describe('getInvitation', () => {
  it('gives a guest the inviter’s name, the title and the date, and nothing else', async () => {
    const server = createTestServer();
    await server.addMember({ firstName: 'Defne', referralCode: 'H7RK29MD' });
    const { id, title, startsAt, timeZone } = await server.addEvent();

    expect(
      await server.callFunction(getInvitationContract, null, { referralCode: 'h7rk 29md', eventId: id }),
    ).toEqual({
      inviterName: 'Defne',
      event: { title, startsAt, timeZone },
    });
  });

  it.each([{ status: 'draft' }, { status: 'cancelled' }, { vipOnly: true }, { id: 'other' }] as const)(
    'hides an event with %o',
    async (overrides) => {
      const server = createTestServer();
      const { referralCode, firstName } = await server.addMember();
      await server.addEvent({ id: 'gala', ...overrides });

      expect(
        await server.callFunction(getInvitationContract, null, { referralCode, eventId: 'gala' }),
      ).toEqual({ inviterName: firstName, event: null });
    },
  );

  it('shows nothing without an active member’s code', async () => {
    const server = createTestServer();
    const event = await server.addEvent();
    const pendingMember = await server.addMember({ status: 'pending' });
    const suspendedMember = await server.addMember({ status: 'suspended' });

    for (const referralCode of [
      undefined,
      'UNKNOWN1',
      pendingMember.referralCode,
      suspendedMember.referralCode,
    ]) {
      expect(
        await server.callFunction(getInvitationContract, null, { referralCode, eventId: event.id }),
      ).toEqual({ inviterName: null, event: null });
    }
  });
});

describe('serveLinks', () => {
  async function startLinkServer() {
    const server = createTestServer();
    const listener = express()
      .use((request, response) => serveLinks(server.dependencies, request as HttpRequest, response))
      .listen(0, '127.0.0.1');
    onTestFinished(() => void listener.close());
    await once(listener, 'listening');
    const fetchPath = (path: string, options?: RequestInit) =>
      fetch(`http://127.0.0.1:${(listener.address() as AddressInfo).port}${path}`, options);
    return {
      server,
      fetchPath,
      fetchHtml: async (path: string, options?: RequestInit) => (await fetchPath(path, options)).text(),
    };
  }

  it('hands an invitation to the app and both stores, and shows no event content', async () => {
    const { server, fetchHtml } = await startLinkServer();
    await server.addMember({ firstName: 'Defne', referralCode: 'H7RK29MD' });
    await server.addEvent({ id: 'e1', title: 'Winter Gala' });
    const html = await fetchHtml('/event/e1?ref=h7rk29md');

    expect(html).toContain('href="mimoza://event/e1?ref=H7RK29MD"');
    expect(html).toContain('id=club.mimoza.app&amp;referrer=ref%3DH7RK29MD%26event%3De1"');
    expect(html).toContain(`data-copy="${server.dependencies.settings.linkOrigin}/event/e1?ref=H7RK29MD"`);
    expect(html).not.toMatch(/Winter Gala|Defne|Yalı/);
  });

  it('keeps markup in the query out of the page, and sends a strict policy', async () => {
    const { fetchPath } = await startLinkServer();
    const markup = encodeURIComponent('"><b>bold</b>');
    const response = await fetchPath(`/join?ref=${markup}&lang=${markup}&${markup}=1`);

    expect(await response.text()).not.toContain('<b>');
    expect(response.headers.get('content-security-policy')).toMatch(/^default-src 'none';/);
    expect(response.headers.get('content-security-policy')).not.toContain('unsafe');
  });

  it.each(legalPageNameSchema.options)(
    'serves /%s in the browser’s language unless lang overrides it',
    async (pageName) => {
      const { fetchHtml } = await startLinkServer();
      const headers = { 'accept-language': 'de, tr-TR;q=0.9, en;q=0.5' };

      expect(await fetchHtml(`/${pageName}`, { headers })).toContain(
        `<h1>${LEGAL_PAGES.tr[pageName].title}</h1>`,
      );
      const englishHtml = await fetchHtml(`/${pageName}/?lang=en`, { headers });
      expect(englishHtml).toContain(`<h1>${LEGAL_PAGES.en[pageName].title}</h1>`);
      expect(englishHtml).toContain('mailto:hello@mimoza.example');
    },
  );

  it('serves both association files as JSON', async () => {
    const { server, fetchPath } = await startLinkServer();
    const appleResponse = await fetchPath('/.well-known/apple-app-site-association');
    const appIds = ['DEVTEAM123.club.mimoza.app'];

    expect(appleResponse.headers.get('content-type')).toMatch(/^application\/json/);
    expect(await appleResponse.json()).toEqual({
      applinks: {
        details: [
          { appIDs: appIds, components: [{ '/': '/event/*' }, { '/': '/join' }, { '/': '/recover' }] },
        ],
      },
      webcredentials: { apps: appIds },
    });
    expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toMatchObject([
      {
        target: {
          package_name: 'club.mimoza.app',
          sha256_cert_fingerprints: server.dependencies.settings.androidCertificateFingerprints,
        },
      },
    ]);
  });

  it.each([
    ['GET', '/', 200],
    ['GET', '/checkout/return?orderId=1', 200],
    ['HEAD', '/recover', 200],
    ['GET', '/event/', 404],
    ['GET', '//privacy', 404],
    ['POST', '/recover', 405],
  ])('answers %s %s with status %i', async (method, path, status) => {
    const { fetchPath } = await startLinkServer();
    expect((await fetchPath(path, { method })).status).toBe(status);
  });
});
