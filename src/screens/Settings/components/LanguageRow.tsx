import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/composites/ActionRow';
import { ChoiceSheet } from '@/components/composites/ChoiceSheet';
import { chooseLanguage } from '@/hooks/language';
import type { Language } from '@/locales/i18n';
import { usePreferences } from '@/stores/preferences';

// Not translated: each language is listed in its own words.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', vi: 'Tiếng Việt' };
const CHOICES = [null, 'en', 'vi'] as const;

export function LanguageRow() {
  const { t } = useTranslation('account');
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  const getChoiceLabel = (language: Language | null) =>
    language ? LANGUAGE_NAMES[language] : t('settings.phoneLanguage');

  return (
    <>
      <ActionRow
        icon="language-outline"
        tone="success"
        label={t('settings.language')}
        description={getChoiceLabel(chosenLanguage)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.language')}
        options={CHOICES.map((value) => ({ value, label: getChoiceLabel(value) }))}
        value={chosenLanguage}
        onChange={chooseLanguage}
      />
    </>
  );
}
