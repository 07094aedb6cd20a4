import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Chip,
  colors,
  Icon,
  radii,
  Section,
  spacing,
  Wrap,
} from '@/components/ui';
import { CHOICES, type Conditions } from './conditions';
import type { Switchboard } from './switchboard';

const SWITCHES = ['position', 'permission', 'network'] as const;

/** A small tab on the right edge of every screen, which opens the switches. */
export function SwitchPanel({ board }: { board: Switchboard }): ReactElement {
  const [open, setOpen] = useState(false);
  const [conditions, setConditions] = useState(board.conditions);

  function change(next: Conditions): void {
    board.set(next);
    setConditions(next);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Development switches"
        hitSlop={spacing.md}
        onPress={() => setOpen(true)}
        style={styles.tab}
      >
        <Icon name="options" size={14} color="text" />
      </Pressable>
      <Modal transparent visible={open} onRequestClose={() => setOpen(false)}>
        <ScrollView contentContainerStyle={styles.scrim}>
          <Card>
            {SWITCHES.map((name) => (
              <Section key={name} title={name}>
                <Wrap>
                  {CHOICES[name].map((choice) => (
                    <Chip
                      key={choice}
                      role="radio"
                      label={choice}
                      checked={conditions[name] === choice}
                      onPress={() => change({ ...conditions, [name]: choice })}
                    />
                  ))}
                </Wrap>
              </Section>
            ))}
            <AppText variant="caption">
              Reopen the finder to see a permission, an old fix, no fix or the device’s own
              position.
            </AppText>
            <Button label="Done" onPress={() => setOpen(false)} />
          </Card>
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.xs,
    borderBottomLeftRadius: radii.xs,
    backgroundColor: colors.gold,
  },
  scrim: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
    backgroundColor: colors.scrim,
  },
});
