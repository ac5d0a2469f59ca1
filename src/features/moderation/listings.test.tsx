import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openScreen, openTab } from '@/lib/routes/navigation';
import { openDestination } from '@/lib/routes/pendingDestination';
import { openExternalUrl } from '@/platform/externalUrl';
import { buildMember } from '@dev/seed/factories';
import { buildBlock, buildBusiness, buildJob, buildReport } from '@dev/seed/listingFactories';
import { businessCollection } from '@domain/directory/business';
import {
  approveBusinessContract,
  deleteBusinessContract,
  saveBusinessContract,
} from '@domain/directory/contracts';
import { saveJobContract } from '@domain/jobs/contracts';
import { jobCollection } from '@domain/jobs/job';
import { createProfile, profileCollection } from '@domain/members/member';
import { blockCollection, MAX_BLOCK_COUNT } from '@domain/moderation/block';
import {
  blockMemberContract,
  createReportContract,
  resolveReportContract,
} from '@domain/moderation/contracts';
import { reportCollection } from '@domain/moderation/report';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { setNetworkConnected } from '@test/native/device';
import { createRefusalResponse } from '@test/native/FakeBackend';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

const job = buildJob({ posterId: 'elif', title: 'R&D Lead' });
const business = buildBusiness({ ownerId: 'elif', name: 'Çınar Fırın', website: 'https://www.example.com/' });

async function launchApp(role: 'member' | 'admin' = 'member') {
  const backend = createBackend(buildMember({ id: 'defne', role }));
  backend.setDocuments(profileCollection, [createProfile(buildMember({ id: 'elif', firstName: 'Elif' }))]);
  backend.setDocuments(jobCollection, [job]);
  backend.setDocuments(businessCollection, [business]);
  await renderApp(backend);
  return backend;
}

async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

describe('jobs', () => {
  test('applies by email, and names the address on a device without a mail app', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found.'));
    await launchApp();
    act(() => openTab('Community', { segment: 'jobs' }));
    await pressText('R&D Lead');
    await pressText('Apply by email');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:jobs@example.com?subject=Application%3A%20R%26D%20Lead',
    );
    expect(await screen.findByText(/no mail app\. Write to jobs@example\.com/)).toBeOnTheScreen();
    warn.mockRestore();
  });

  test('hides an expired job whose status is still open, except from its poster', async () => {
    const backend = await launchApp();
    const expiresAt = addMilliseconds(new Date(), -2 * MINUTE_MS);
    backend.setDocuments(jobCollection, [
      buildJob({ id: 'expired', posterId: 'elif', title: 'Florist', expiresAt }),
      buildJob({ posterId: 'defne', title: 'Barista', expiresAt }),
    ]);
    act(() => openTab('Community', { segment: 'jobs' }));
    await screen.findByText('R&D Lead');
    expect(screen.queryByText(/Florist|Barista/)).toBeNull();

    await pressText('My posts');
    await pressText('Expired');
    expect(await screen.findByText('Reopen post')).toBeOnTheScreen();
    act(() => openScreen('JobDetail', { jobId: 'expired' }));
    expect(await screen.findByText('This job is no longer open')).toBeOnTheScreen();
  });

  test('keeps the form and its requestId after a refusal', async () => {
    const backend = await launchApp();
    const saveJob = backend.mockCallable(saveJobContract, () => ({ jobId: 'new' }));
    saveJob.mockImplementationOnce(() =>
      Promise.reject(createRefusalResponse('rate_limited', { minutes: 5 })),
    );
    act(() => openScreen('JobForm'));
    await fillFields({
      'Job title': 'Florist',
      Company: 'Lale',
      Location: 'Moda',
      Description: 'Mornings.',
      'Email or link to apply': ' Example.com/jobs ',
    });
    await pressText('Publish job');
    await screen.findByText(/Try again in 5 min/);
    await pressText('Publish job');

    await screen.findByText('Your job is on the board');
    expect(saveJob.mock.calls[1]).toEqual(saveJob.mock.calls[0]);
    expect(saveJob).toHaveBeenCalledWith(
      expect.objectContaining({ applyContact: 'https://example.com/jobs' }),
    );
  });
});

describe('directory', () => {
  test('opens a website, and no URL with another scheme', async () => {
    await launchApp();
    act(() => openTab('Community', { segment: 'directory' }));
    await pressText('Çınar Fırın');
    await pressText('example.com');
    await act(() => openExternalUrl('javascript:alert(1)'));

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://www.example.com/']]);
    expect(screen.getByText('This link can’t be opened.')).toBeOnTheScreen();
  });

  test('a notification opens her hidden listing, which she can delete', async () => {
    const backend = await launchApp();
    const deleteBusiness = backend.mockCallable(deleteBusinessContract);
    backend.setDocuments(businessCollection, [
      buildBusiness({ id: 'own', ownerId: 'defne', status: 'hidden', statusReason: 'Broken link.' }),
    ]);
    act(() => openDestination({ type: 'business', businessId: 'own' }));
    await screen.findByText('An admin hid this listing. Reason: Broken link.');
    await pressText('Delete listing');
    expect(deleteBusiness).not.toHaveBeenCalled();
    await pressText('Delete');
    await screen.findByText('Listing deleted');
    expect(deleteBusiness).toHaveBeenCalledWith({ businessId: 'own' });
  });

  test('the form warns that an edit of a listed business needs approval', async () => {
    const backend = await launchApp();
    backend.setDocuments(businessCollection, [buildBusiness({ id: 'own', ownerId: 'defne' })]);
    act(() => openScreen('BusinessForm', { businessId: 'own' }));
    expect(await screen.findByText(/leaves the directory until an admin approves it/)).toBeOnTheScreen();
  });

  test('an admin approves the revision that she sees', async () => {
    const backend = await launchApp('admin');
    const approveBusiness = backend.mockCallable(approveBusinessContract);
    backend.setDocuments(businessCollection, [{ ...business, status: 'pending', revision: 4 }]);
    act(() => openScreen('AdminHome'));
    await pressText('Business approvals');
    await pressText('Çınar Fırın');
    await pressText('Approve');
    await screen.findByText('Listed in the directory');
    expect(approveBusiness).toHaveBeenCalledWith({ businessId: business.id, revision: 4 });
  });

  test('an admin creates an entry without an owner, and is led to a member’s existing listing', async () => {
    const backend = await launchApp('admin');
    const saveBusiness = backend.mockCallable(saveBusinessContract, () => ({
      businessId: 'new',
      status: 'listed',
    }));
    act(() => openScreen('BusinessOwnerPicker'));
    await pressText('No owner');
    await fillFields({ 'Business name': 'Club Shop', Description: 'Tote bags.' });
    await pressText('Choose');
    await pressText('Fashion');
    await pressText('Save');
    await screen.findByText('Saved');
    expect(saveBusiness).toHaveBeenCalledWith(
      expect.objectContaining({ ownerId: null, category: 'fashion', website: null }),
    );

    act(() => openScreen('BusinessOwnerPicker'));
    await pressText('Elif');
    expect(await screen.findByText('Çınar Fırın')).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  test('blocks a member from her sheet, and still knows the block after an offline launch', async () => {
    const backend = await launchApp();
    backend.mockCallable(blockMemberContract, ({ memberId }) => {
      backend.setDocuments(blockCollection, [buildBlock('defne', memberId)]);
      return {};
    });
    act(() => openScreen('JobDetail', { jobId: job.id }));
    await pressText('Elif');
    await pressText('Block');
    await screen.findByText('Block Elif?');
    await pressText('Block');
    await screen.findByText('Unblock');
    expect(screen.queryByText('Message')).toBeNull();

    act(() => backend.setReachable(false));
    await setNetworkConnected(false);
    await restartApp(backend);
    act(() => openScreen('BlockedMembers'));
    expect(await screen.findByRole('button', { name: 'Unblock Elif' })).toBeDisabled();
  });

  test('the report sheet asks before it discards details, and then sends them', async () => {
    const backend = await launchApp();
    const createReport = backend.mockCallable(createReportContract, () => ({
      reportId: 'new',
      hasBlocked: false,
    }));
    act(() => openScreen('BusinessDetail', { businessId: business.id }));
    fireEvent.press(await screen.findByLabelText('Report this business'));
    await pressText('Scam or impersonation');
    await fillFields({ 'Details (optional)': 'My order never came.' });
    fireEvent.press(screen.getByLabelText('Close'));
    await pressText('Keep editing');
    await pressText('Send report');

    await screen.findByText(/An admin will review your report/);
    expect(createReport).toHaveBeenCalledWith(
      expect.objectContaining({
        targetType: 'business',
        targetId: business.id,
        reason: 'scam',
        details: 'My order never came.',
      }),
    );
  });

  test('a report with a full block list says that it does not block', async () => {
    const backend = await launchApp();
    backend.mockCallable(createReportContract, () => ({ reportId: 'new', hasBlocked: false }));
    const blocks = Array.from({ length: MAX_BLOCK_COUNT }, (_, index) =>
      buildBlock('defne', `member-${index}`),
    );
    await act(async () => backend.setDocuments(blockCollection, blocks));
    act(() => openScreen('JobDetail', { jobId: job.id }));
    for (const text of ['Elif', 'Report', 'Spam or advertising']) await pressText(text);
    expect(screen.getByText(/You’ll still see her messages/)).toBeOnTheScreen();
    await pressText('Send report');
    expect(await screen.findByText(/she isn’t blocked/)).toBeOnTheScreen();
  });

  test('a report about the admin herself offers her no decision and does not name the reporter', async () => {
    const backend = await launchApp('admin');
    const report = buildReport({
      targetType: 'member',
      targetId: 'defne',
      reportedMemberId: 'defne',
      reporterId: 'elif',
      evidence: { title: 'Defne', body: '', imageUrl: null },
    });
    backend.setDocuments(reportCollection, [report]);
    act(() => openScreen('ReportDetail', { reportId: report.id }));
    await screen.findByText(/another admin has to resolve it/);
    expect(screen.queryByText(/Dismiss|Suspend|Filed the report/)).toBeNull();
  });

  test.each([
    ['Suspend', 'Suspend member', 'suspend'],
    ['Dismiss', 'Dismiss report', 'dismiss'],
  ])('%s resolves a member report and returns to the queue', async (label, confirmLabel, resolution) => {
    const backend = await launchApp('admin');
    const resolveReport = backend.mockCallable(resolveReportContract);
    const report = buildReport({
      targetType: 'member',
      targetId: 'elif',
      reportedMemberId: 'elif',
      evidence: { title: 'Elif', body: '', imageUrl: null },
    });
    backend.setDocuments(reportCollection, [report]);
    act(() => openScreen('Reports'));
    await pressText('Spam or advertising');
    await pressText(label);
    await pressText(confirmLabel);

    await waitFor(() =>
      expect(resolveReport).toHaveBeenCalledWith({ reportId: report.id, resolution, reason: null }),
    );
    expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  });
});
