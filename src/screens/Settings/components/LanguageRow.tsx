import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/composites/ActionRow';
import { OptionRow } from '@/components/composites/OptionRow';
import { Sheet } from '@/components/composites/Sheet';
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

  function selectLanguage(language: Language | null) {
    setIsOpen(false);
    void chooseLanguage(language);
  }

  return (
    <>
      <ActionRow
        icon="language-outline"
        tone="success"
        label={t('settings.language')}
        description={getChoiceLabel(chosenLanguage)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.language')}>
        <View role="radiogroup">
          {CHOICES.map((language) => (
            <OptionRow
              key={String(language)}
              label={getChoiceLabel(language)}
              isSelected={language === chosenLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
