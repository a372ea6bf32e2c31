import { INDEPENDENCE_NOTICE } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ExportRows } from '../../components/ExportRows';
import { HeroScreen } from '../../components/HeroScreen';
import { LegalLinks } from '../../components/LegalLinks';
import { MenuRow } from '../../components/MenuRow';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../styles/layout';
import { colors, sizes } from '../../styles/tokens';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SettingsGroup } from './SettingsGroup';
import { SignOutDialog } from './SignOutDialog';
import { SubscriptionGroup } from './SubscriptionGroup';

function AccountHeader() {
  const { email, createdAt } = useAccount().account;
  return (
    <View style={layout.stack}>
      <AppText role="heading" variant="title">
        Settings
      </AppText>
      <View style={layout.row}>
        <View aria-hidden style={[layout.centered, styles.avatar]}>
          <AppText
            variant="navigation"
            color="accentOnInk"
            allowFontScaling={false}>
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={layout.fill}>
          <AppText variant="strong" numberOfLines={2}>
            {email}
          </AppText>
          <AppText variant="detail">{`Member since ${format(createdAt, 'MMMM yyyy')}`}</AppText>
        </View>
      </View>
    </View>
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const { version } = useServices().config;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(
    null,
  );
  const closeDialog = () => setOpenDialog(null);
  return (
    <HeroScreen header={<AccountHeader />}>
      <SubscriptionGroup />
      <SettingsGroup title="Your records">
        <ExportRows
          onOpenReport={() => navigation.navigate('InsuranceReport', {})}
        />
      </SettingsGroup>
      <SettingsGroup title="Account">
        <MenuRow
          icon="right-from-bracket"
          label="Sign out"
          onPress={() => setOpenDialog('signOut')}
        />
        <MenuRow
          icon="trash"
          label="Delete account"
          isDestructive
          onPress={() => setOpenDialog('delete')}
        />
      </SettingsGroup>
      <View>
        <AppText variant="caption" color="secondary" align="center">
          {INDEPENDENCE_NOTICE}
        </AppText>
        <View style={[layout.row, layout.centered]}>
          <AppText
            variant="caption"
            color="secondary">{`Version ${version}`}</AppText>
          <LegalLinks />
        </View>
      </View>
      {openDialog === 'signOut' && <SignOutDialog onCancel={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteAccountDialog onCancel={closeDialog} />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.ink,
  },
});
