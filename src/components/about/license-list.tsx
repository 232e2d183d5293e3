import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { SettingsGroup } from '@/src/components/ui/settings-group';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetHeader } from '@/src/components/ui/sheet-header';

import licenseTexts from './license-texts.json';
import notices from './third-party-notices.json';

type ThirdPartyNotice = (typeof notices)[number];

const LICENSE_TEXTS: Readonly<Record<string, string>> = licenseTexts;

export function LicenseList(): ReactElement {
	const [openNotice, setOpenNotice] = useState<ThirdPartyNotice | null>(null);

	return (
		<SettingsGroup title="Open-source licences">
			{notices.map((notice) => (
				<SettingsRow
					key={notice.name}
					title={notice.name}
					subtitle={notice.licenseId}
					onPress={() => setOpenNotice(notice)}
				/>
			))}
			{openNotice && (
				<Sheet isVisible onDismiss={() => setOpenNotice(null)}>
					<SheetHeader
						title={openNotice.name}
						subtitle={`Copyright © ${openNotice.copyright}`}
					/>
					<AppText color="onSurfaceVariant" style={styles.licenseText}>
						{LICENSE_TEXTS[openNotice.licenseId]}
					</AppText>
				</Sheet>
			)}
		</SettingsGroup>
	);
}

const styles = StyleSheet.create({
	licenseText: { paddingHorizontal: SPACING.lg },
});
