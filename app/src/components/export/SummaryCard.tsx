import { computeCategoryUsage, rankBySpending } from '@waypurse/core/budget/categoryUsage';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCategoryInfo } from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { isSharedTrip, type Ledger } from '../../services/ledger';
import { renderBrandMark } from '../../theme/brandMark';
import { applyOpacity } from '../../theme/colors';
import { BLACK, RADII, SPACING, WHITE } from '../../theme/tokens';
import { usePace } from '../trip/usePace';
import { FittedText } from '../ui/FittedText';
import { HeroSurface } from '../ui/HeroSurface';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text, type TextProps } from '../ui/Text';

/** The 4:5 picture that is shared, in pixels. */
export const SUMMARY_IMAGE_SIZE = { width: 1080, height: 1350 };

const CARD_WIDTH = 280;
const TOP_CATEGORY_COUNT = 3;
const MARK_SVG = renderBrandMark(WHITE);

/** The card is a picture of a fixed size, so its text ignores the phone's text size. */
function CardText(props: TextProps): ReactElement {
  return <Text size="xs" color="onFill" allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function SummaryCard({ ledger, ref }: { ledger: Ledger; ref: Ref<View> }): ReactElement {
  const { t, format } = useI18n();
  const { trip } = ledger;
  const { spent, phase, dailyAverage, daysElapsed, tripDays, breakdown } = usePace(ledger);
  const topCategories = rankBySpending(computeCategoryUsage([], ledger.expenses)).slice(
    0,
    TOP_CATEGORY_COUNT,
  );

  return (
    <View style={styles.preview}>
      <View ref={ref} collapsable={false}>
        <HeroSurface color={trip.color} style={styles.card}>
          <Row>
            <View style={styles.emojiTile}>
              <CardText size="title">{trip.emoji}</CardText>
            </View>
            <Column fill>
              <CardText size={trip.name.length > 18 ? 'sm' : 'xl'} weight="bold" numberOfLines={3}>
                {trip.name}
              </CardText>
              <CardText>{format.formatDayRange(trip)}</CardText>
            </Column>
          </Row>
          <Column>
            <CardText weight="medium">
              {joinParts(
                phase === 'active'
                  ? t('pace.dayOf', { day: daysElapsed, total: tripDays })
                  : t('common.days', { count: tripDays }),
                isSharedTrip(ledger) && t('trips.travellers', { count: ledger.participants.length }),
              )}
            </CardText>
            <FittedText size="hero" weight="bold" color="onFill" allowFontScaling={false}>
              {format.formatMoney(spent.amount, trip.homeCurrency, spent)}
            </FittedText>
            <CardText size="md" weight="bold">
              {phase === 'upcoming'
                ? t('export.spentSoFar')
                : t('export.perDay', { amount: format.formatMoney(dailyAverage, trip.homeCurrency, spent) })}
              {phase !== 'upcoming' && breakdown.oneOff > 0 ? (
                <CardText> {t('export.plusOneOffs')}</CardText>
              ) : null}
            </CardText>
          </Column>
          <Column gap="sm" style={styles.categories}>
            {topCategories.length === 0 ? <CardText>{t('export.nothingSpent')}</CardText> : null}
            {topCategories.map((usage) => {
              const { key, icon, label } = getCategoryInfo(t, usage.category, ledger.categories);
              return (
                <Row key={key}>
                  <Icon name={icon} size={16} color="onFill" isFilled />
                  <CardText weight="medium" fill>
                    {label}
                  </CardText>
                  <CardText weight="bold">
                    {format.formatMoney(usage.spent.amount, trip.homeCurrency, usage.spent)}
                  </CardText>
                </Row>
              );
            })}
          </Column>
          <Row gap="xs">
            <SvgXml xml={MARK_SVG} width={18} height={18} />
            <CardText size="sm" weight="bold" fill>
              {t('common.appName')}
            </CardText>
            {spent.isEstimate ? <CardText size="xxs">{t('export.estimateMark')}</CardText> : null}
          </Row>
        </HeroSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: RADII.hero, overflow: 'hidden' },
  card: {
    width: CARD_WIDTH,
    height: (CARD_WIDTH * SUMMARY_IMAGE_SIZE.height) / SUMMARY_IMAGE_SIZE.width,
    justifyContent: 'space-between',
    padding: 20,
    borderRadius: 0,
  },
  emojiTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: WHITE,
  },
  categories: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: applyOpacity(BLACK, 0.18) },
});
