import { importKindSchema, type ImportKind } from '@ffm/models';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Pile } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFilePicker, type PickingFailure } from '@/hooks/imports/useFilePicker';
import { useTemplateDownload } from '@/hooks/imports/useImports';
import { replaceDraft } from '@/stores/importDraft';
import { describeCode } from '@/utils/errors';
import { FileCompanyBox } from './FileCompanyBox';

export interface StartCardProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
}

export function StartCard({ kind, onKindChange }: StartCardProps): ReactElement {
  const { t } = useTranslation();
  const [companyId, setCompanyId] = useState<string>();
  const picker = useFilePicker();
  const template = useTemplateDownload();

  async function start(): Promise<void> {
    const files = await picker.pick();
    if (!files) return;
    replaceDraft({ kind, files, companyId: kind === 'invoice' ? undefined : companyId, choices: [] });
    // Left set, it would file the next store's statement under this company.
    setCompanyId(undefined);
    router.push('/imports/create');
  }

  return (
    <TitledCard title={t('imports.start.title')} icon="cloud-upload-outline">
      <SegmentedControl
        label={t('imports.start.kind')}
        options={importKindSchema.options.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <AppText variant="small" color="soft">
        {t(`imports.start.hints.${kind}`)}
      </AppText>
      {kind !== 'invoice' && <FileCompanyBox companyId={companyId} onChange={setCompanyId} />}
      {picker.failure && <PickingNotice failure={picker.failure} />}
      <Pile gap="xs">
        <AppButton label={t('imports.start.pick')} icon="document-attach-outline" onPress={start} writes />
        {kind !== 'invoice' && (
          <AppButton
            variant="plain"
            icon="download-outline"
            label={t('imports.start.template')}
            onPress={() => template.attempt(kind)}
            busy={template.busy}
            writes
          />
        )}
      </Pile>
    </TitledCard>
  );
}

function PickingNotice({ failure }: { failure: PickingFailure }): ReactElement {
  const { t } = useTranslation();
  if (failure === 'tooLarge') return <Notice tone="danger" text={describeCode('upload_too_large')} />;
  if (Platform.OS === 'web') return <Notice tone="danger" text={t('imports.start.unreadableInBrowser')} />;
  return (
    <Notice tone="danger" text={t('imports.start.unreadable')}>
      <AppButton variant="outline" label={t('imports.start.openSettings')} onPress={() => openSettings()} />
    </Notice>
  );
}
