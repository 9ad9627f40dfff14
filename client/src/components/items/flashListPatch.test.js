import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

function NameList({ names }) {
  return <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('FlashList ignores the layout event of a removed row', async () => {
  render(<NameList names={['Milk', 'Eggs']} />);
  const handleLayout = getLayoutHandler(await screen.findByText('Eggs'));

  screen.rerender(<NameList names={['Milk']} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});
