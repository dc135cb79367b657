import { CALENDAR_DAYS, DAY, dayOf, toMs } from '@nogoya/rules';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Vignette from '@components/art/Vignette';
import NotLoaded from '@components/NotLoaded';
import { Outcome, Row, Stack, Text, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import {
  formatClock,
  formatDay,
  formatMonth,
  formatWeekday,
  partOfDay,
  withZone,
} from '@i18n/format';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';

const PARTS = ['night', 'morning', 'afternoon', 'evening'];

const partOf = ({ startsAt }) => partOfDay(startsAt);

function Tile({ above, text, isChosen, disabled, style, ...props }) {
  const ink = isChosen ? 'inverse' : disabled ? 'outline' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={disabled}
      style={[styles.tile, disabled && styles.off, isChosen && styles.chosen, style]}
      {...props}
    >
      {above && (
        <Text variant="caption" color={ink}>
          {above}
        </Text>
      )}
      <Text variant={above ? 'heading' : 'smallStrong'} color={ink}>
        {text}
      </Text>
    </Touchable>
  );
}

function DayStrip({ calendar: { now, firstDay, slots, day: chosenDay, choose } }) {
  const { t } = useTranslation();
  const strip = useRef(null);
  const days = Array.from({ length: CALENDAR_DAYS }, (_, index) =>
    dayOf(toMs(firstDay) + index * DAY),
  );
  const bringIntoView = ({ nativeEvent: { layout } }) =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });

  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row gap="sm" role="radiogroup" aria-label={t('doctors.day')} style={styles.days}>
        {days.map(day => (
          <Tile
            key={day}
            label={formatDay(day, now)}
            above={formatWeekday(day)}
            text={Number(day.slice(-2))}
            isChosen={day === chosenDay}
            disabled={!slots.some(slot => slot.day === day)}
            onPress={() => choose({ day })}
            onLayout={event => day === chosenDay && bringIntoView(event)}
            style={styles.day}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

/** The next 14 days, and the chosen day's times. `calendar` comes from `useCalendar`. */
export default function SlotCalendar({ calendar, onChoose }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const { query, slots, day } = calendar;
  const ofDay = slots.filter(slot => slot.day === day);

  if (!query.data) return <NotLoaded query={query} cards={2} />;
  if (!day)
    return (
      <Outcome
        picture={<Vignette of="calendar" />}
        title={t('doctors.noSlots.title')}
        hint={t('doctors.noSlots.hint')}
      />
    );

  function choose(slot) {
    calendar.choose(slot);
    onChoose();
  }

  return (
    <>
      <Row spread>
        <Text variant="strong" role="heading">
          {t('doctors.when')}
        </Text>
        <Text variant="note" color="soft">
          {withZone(formatMonth(day))}
        </Text>
      </Row>
      <DayStrip calendar={calendar} />
      {PARTS.filter(part => ofDay.some(slot => partOf(slot) === part)).map(part => (
        <Stack key={part} gap="xs">
          <Text variant="label" color="soft">
            {t(`doctors.part.${part}`)}
          </Text>
          <View role="radiogroup" aria-label={t(`doctors.part.${part}`)} style={styles.grid}>
            {ofDay
              .filter(slot => partOf(slot) === part)
              .map(slot => (
                <View key={slot.id} style={[styles.cell, isLarge && styles.wideCell]}>
                  <Tile
                    text={formatClock(slot.startsAt)}
                    isChosen={slot.id === calendar.slot?.id}
                    disabled={slot.isBusy}
                    onPress={() => choose(slot)}
                  />
                </View>
              ))}
          </View>
        </Stack>
      ))}
      {ofDay.some(slot => slot.isBusy) && (
        <Text variant="note" color="soft">
          {t('doctors.busy')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.card,
  },
  off: { borderColor: COLORS.line, backgroundColor: COLORS.page },
  chosen: { borderColor: COLORS.action, backgroundColor: COLORS.action },
  strip: { flexGrow: 0, marginHorizontal: -GAPS.lg },
  days: { paddingHorizontal: GAPS.lg },
  day: { minWidth: 57, paddingHorizontal: GAPS.sm, paddingVertical: GAPS.sm, borderRadius: 14 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAPS.xs },
  cell: { width: '25%', padding: GAPS.xs },
  wideCell: { width: '50%' },
});
