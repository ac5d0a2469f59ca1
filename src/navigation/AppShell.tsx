import { createElement, useEffect, type ReactNode } from 'react';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { SheetHost } from '@/components/SheetHost';
import { closeSheets } from '@/lib/overlays/sheets';
import { MemberContext, useOptionalMember } from '@/lib/session/sessionStore';

import { getAudience } from './audience';
import { NAVIGATION_MODULES } from './modules';
import { renderSlot } from './registry';
import { RootNavigator } from './RootNavigator';

/** The access gate: a change of member or status discards every screen and its state. */
export function AppShell(): ReactNode {
  const member = useOptionalMember();
  const sessionKey = `${member?.id}/${member?.status}`;
  useEffect(() => closeSheets, [sessionKey]);

  const content = NAVIGATION_MODULES.reduce<ReactNode>(
    (children, { getContentWrapper }) =>
      getContentWrapper ? createElement(getContentWrapper(), null, children) : children,
    <RootNavigator key={sessionKey} audience={getAudience(member)} />,
  );
  return (
    <MemberContext value={member}>
      {renderSlot('appOverlays', {})}
      {content}
      <ConfirmationHost />
      <SheetHost />
    </MemberContext>
  );
}
