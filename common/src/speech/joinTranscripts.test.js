import { joinTranscripts } from './joinTranscripts.js';

test.each([
  [[], ''],
  [['milk', '', 'eggs', ''], 'milk, eggs'],
  [['milk and', 'eggs'], 'milk and eggs'],
  [['two', 'apples'], 'two apples'],
  [['milk', 'fifteen', 'balloons'], 'milk, fifteen balloons'],
  [['milk, we need', 'rice'], 'milk, we need rice'],
  [['milk and two', 'apples'], 'milk and two apples'],
  [['we need', 'a bag of', 'rice'], 'we need a bag of rice'],
  [['two bottles', 'of wine'], 'two bottles of wine'],
  [['milk', 'to my list'], 'milk to my list'],
  [['call mom at three', 'pay rent'], 'call mom at three, pay rent'],
  [['salmon for eight dollars fifty', 'bread'], 'salmon for eight dollars fifty, bread'],
  [['milk for two ninety nine', 'bread'], 'milk for two ninety nine, bread'],
  [['milk for two', 'dollars', 'bread'], 'milk for two dollars, bread'],
  [['cheese', 'five dollars'], 'cheese five dollars'],
  [['cheese', 'two pounds of beef'], 'cheese, two pounds of beef'],
  [['remind me to', 'call mom'], 'remind me to call mom'],
])('%j joins to %j', (texts, expectedTranscript) => {
  expect(joinTranscripts(texts)).toBe(expectedTranscript);
});
