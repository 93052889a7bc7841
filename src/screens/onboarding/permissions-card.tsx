import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionState } from '../../watch/device.ts';
import { Button } from '../parts/button.tsx';
import { Icon } from '../parts/icon.tsx';
import { Plate } from '../parts/plate.tsx';
import { Text } from '../parts/text.tsx';
import { useLive, useServices } from '../shell/services.ts';
import { SPACE } from '../theme/theme.ts';
import { Card } from './card.tsx';

/** In the order in which phones let an app ask. */
const PERMISSIONS = ['whileUsing', 'always', 'notifications'] as const;
type Permission = (typeof PERMISSIONS)[number];

const grantsOf = ({ location, notifications }: PermissionState): Record<Permission, boolean> => ({
  whileUsing: location === 'whileUsing' || location === 'always',
  always: location === 'always',
  notifications: notifications === 'granted',
});

const MARKS = {
  granted: 'check-circle',
  current: 'arrow-right-thick',
  skipped: 'minus-circle-outline',
  waiting: 'circle-outline',
} as const;

/** Explains each permission before the phone asks for it, and takes no for an answer. */
export function PermissionsCard({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const granted = grantsOf(useLive(permissions.state));
  const [answered, setAnswered] = useState<Permission[]>([]);
  const settle = (permission: Permission): void => setAnswered((earlier) => [...earlier, permission]);
  const request = useMutation({
    mutationFn: (permission: Permission) => permissions.request(permission).finally(() => settle(permission)),
  });

  const isSkipped = (permission: Permission): boolean =>
    !granted[permission] &&
    (answered.includes(permission) || (permission === 'always' && isSkipped('whileUsing')));
  const current = PERMISSIONS.find((permission) => !granted[permission] && !isSkipped(permission));
  const markOf = (permission: Permission): keyof typeof MARKS => {
    if (granted[permission]) return 'granted';
    if (isSkipped(permission)) return 'skipped';
    return permission === current ? 'current' : 'waiting';
  };

  const actions = current ? (
    <>
      <Button
        label={t(`onboarding.permissions.${current}.allow`)}
        disabled={request.isPending}
        onPress={() => request.mutate(current)}
      />
      <Button
        mode="outlined"
        label={t('onboarding.permissions.decline')}
        disabled={request.isPending}
        onPress={() => settle(current)}
      />
    </>
  ) : (
    <Button label={t('onboarding.next')} onPress={onNext} />
  );
  const stage = current ?? (granted.whileUsing ? 'ready' : 'withoutLocation');

  return (
    <Card title={t(`onboarding.permissions.${stage}.title`)} actions={actions}>
      <Text>{t(`onboarding.permissions.${stage}.body`)}</Text>
      <Plate colour="blue" style={styles.checklist}>
        {PERMISSIONS.map((permission) => (
          <View key={permission} accessible style={styles.item}>
            <Icon name={MARKS[markOf(permission)]} />
            <View style={styles.words}>
              <Text kind="label">{t(`onboarding.permissions.${permission}.name`)}</Text>
              <Text kind="detail">
                {granted[permission]
                  ? t('onboarding.permissions.allowed')
                  : t(`onboarding.permissions.${permission}.purpose`)}
              </Text>
            </View>
          </View>
        ))}
      </Plate>
    </Card>
  );
}

const styles = StyleSheet.create({
  checklist: { padding: SPACE.m, gap: SPACE.m },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
