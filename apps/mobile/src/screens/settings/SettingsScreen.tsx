import { AlertSettings, ConnectionSettings } from '@/components/connections/ChatSettings';
import { SafetyBanner } from '@/components/help/HelpNow';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { ContactRow } from '@/components/settings/ContactRow';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { YourDataSection } from '@/components/settings/YourDataSection';
import { StorageSection } from '@/components/sleep/StorageSection';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Rows';
import { StackScreen } from '@/components/ui/StackScreen';
import { MEDICAL_NOTICE } from '@/constants/wording';
import { useAccount } from '@/hooks/useAccount';

export function SettingsScreen() {
  const isClient = useAccount().role === 'client';
  return (
    <StackScreen title="Settings">
      <ProfileCard />
      <SafetyBanner />
      {isClient && <ConnectionSettings />}
      <AlertSettings />
      {isClient && <ReminderSection />}
      <AppearanceSection />
      <StorageSection />
      <SecuritySection />
      <YourDataSection />
      <RowGroup title="Account">
        <ContactRow />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
      <Notice text={MEDICAL_NOTICE} />
    </StackScreen>
  );
}
