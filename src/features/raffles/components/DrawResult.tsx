import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Hint, Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useProfile } from '@/hooks/useProfile';
import { openExternalUrl } from '@/platform/externalUrl';
import { createMailUrl } from '@domain/externalUrl';
import { memberCollection } from '@domain/members/member';
import { buildEntriesByResultQuery } from '@domain/raffles/queries';
import type { Draw } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

function WinnerRow({ entry }: { entry: RaffleEntry }): ReactNode {
  const { t } = useTranslation();
  const member = useCachedDocument(memberCollection, entry.memberId).value;
  if (!member) return <ListRow title={t(member === null ? 'common.formerMember' : 'common.loading')} />;
  return (
    <ListRow
      leading={<Avatar name={member.firstName} photoUrl={member.photoUrl} />}
      title={member.firstName}
      titleAccessory={member.tier === 'vip' && <VipBadge />}
      subtitle={member.email}
      trailing={
        <IconButton
          icon={Mail}
          label={t('raffles.draw.emailWinner', { name: member.firstName })}
          onPress={() => void openExternalUrl(createMailUrl(member.email, entry.title))}
        />
      }
    />
  );
}

/** For admins: it shows the winners' contact details. */
export function DrawResult({ raffleId, draw }: { raffleId: string; draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(buildEntriesByResultQuery(raffleId, 'won'), `raffleWinners/${raffleId}`);
  const adminProfile = useProfile(draw.drawnBy);
  return (
    <Section title={t('raffles.draw.winners')}>
      <LoadPlaceholder state={result} cardCount={1} />
      {draw.winnerCount === 0 && <Notice tone="warning" message={t('raffles.draw.noWinners')} />}
      <RowGroup>
        {result.items.map((entry) => (
          <WinnerRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      {adminProfile !== undefined && (
        <Hint
          icon={ShieldCheck}
          message={t('raffles.draw.drawnBy', { name: adminProfile?.firstName ?? t('common.formerMember') })}
        />
      )}
      {draw.excludedEntryCount > 0 && (
        <Hint icon={UserRoundX} message={t('raffles.draw.excluded', { count: draw.excludedEntryCount })} />
      )}
    </Section>
  );
}
