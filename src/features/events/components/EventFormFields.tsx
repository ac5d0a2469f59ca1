import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import {
  FormDateTimeField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '@/components/form/FormFields';
import { layoutStyles, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { DirectionsButton } from '@/features/directions';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCoordinates, parseCoordinates } from '@domain/events/coordinates';
import type { EventFormOutput, EventFormValues } from '@domain/events/eventForm';
import { CURRENCIES, parsePrice } from '@domain/money';
import { listTimeZoneOptions } from '@domain/time/timeZoneOptions';

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

interface FieldsProps {
  control: Control<EventFormValues, unknown, EventFormOutput>;
}

export function ScheduleFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale, deviceTimeZone } = useFormatters();
  const timeZone = useWatch({ control, name: 'timeZone' });
  return (
    <Section title={t('events.form.schedule')}>
      <FormDateTimeField control={control} name="start" label={t('events.form.start')} />
      <FormDateTimeField control={control} name="end" label={t('events.form.end')} />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('events.form.timeZone')}
        hint={t('events.form.timeZoneHint')}
        options={listTimeZoneOptions(locale, [timeZone, deviceTimeZone])}
      />
    </Section>
  );
}

export function VenueFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const [venueName, address, location] = useWatch({ control, name: ['venueName', 'address', 'location'] });
  const coordinates = parseCoordinates(location);
  return (
    <Section title={t('events.form.venue')}>
      <FormTextField
        control={control}
        name="venueName"
        label={t('events.form.venueName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('events.form.address')}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="location"
        label={t('events.form.location')}
        hint={
          coordinates
            ? t('events.form.locationParsed', { coordinates: formatCoordinates(coordinates) })
            : t('events.form.locationHint')
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
      {coordinates && (
        <DirectionsButton label={t('directions.test')} venue={{ ...coordinates, venueName, address }} />
      )}
    </Section>
  );
}

export function TicketFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const priceMinor = parsePrice(price, currency) ?? 0;
  return (
    <Section title={t('events.form.tickets')}>
      <Row style={styles.priceRow}>
        <View style={layoutStyles.fill}>
          <FormTextField
            control={control}
            name="price"
            label={t('events.form.price')}
            hint={
              priceMinor > 0
                ? t('events.form.priceParsed', { price: formatMoney(priceMinor, currency) })
                : t('events.form.priceHint')
            }
            inputMode="decimal"
          />
        </View>
        <View style={styles.currency}>
          <FormSelectField
            control={control}
            name="currency"
            label={t('events.form.currency')}
            options={CURRENCY_OPTIONS}
          />
        </View>
      </Row>
      <FormTextField
        control={control}
        name="capacity"
        label={t('events.form.capacity')}
        inputMode="numeric"
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="vipOnly"
          icon={Crown}
          title={t('events.form.vipOnly')}
          subtitle={t('events.form.vipOnlyHint')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ priceRow: { alignItems: 'flex-start' }, currency: { width: 104 } });
