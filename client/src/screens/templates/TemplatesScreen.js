import { LIST_TEMPLATES } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { Text } from '../../components/common/Text.js';
import { TemplateCard } from '../../components/templates/TemplateCard.js';
import { TemplatePreview } from '../../components/templates/TemplatePreview.js';

export function TemplatesScreen() {
  const { t } = useTranslation('templates');
  const [selectedTemplate, setSelectedTemplate] = useState(null);

  if (selectedTemplate) {
    return <TemplatePreview template={selectedTemplate} onBack={() => setSelectedTemplate(null)} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('title')} dismissal="close" />}>
      <Text variant="paragraph" color="textSecondary">
        {t('hint')}
      </Text>
      {LIST_TEMPLATES.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          onPress={() => setSelectedTemplate(template)}
        />
      ))}
    </Screen>
  );
}
