import { defineScreenshot } from '../support/defineScreenshot';
import { tapTab, tapText } from '../support/steps';

const LABELS = {
  de: { communities: 'Communitys', settings: 'Einstellungen', comments: 'Kommentare' },
  es: { communities: 'Comunidades', settings: 'Ajustes', comments: 'Comentarios' },
};

for (const [language, labels] of Object.entries(LABELS)) {
  defineScreenshot(`language-${language}-feed`, { language, expectedText: 'seagrass' });
  defineScreenshot(
    `language-${language}-post`,
    { language, expectedText: labels.comments },
    tapText('seagrass'),
  );
  defineScreenshot(
    `language-${language}-communities`,
    { language, expectedText: 'AskHistorians' },
    tapTab(labels.communities),
  );
  defineScreenshot(
    `language-${language}-settings`,
    { language, expectedText: labels.settings },
    tapTab(labels.settings),
  );
}
