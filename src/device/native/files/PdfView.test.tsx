import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const viewAt = (zoom) => <PdfView uri="report.pdf" zoom={zoom} maxZoom={4} onPage={jest.fn()} onError={jest.fn()} />;

beforeEach(() => {
  render(viewAt(1));
  fireEvent(screen.root, 'pageChanged', 3, 9);
});

test('scrolling gives the library no new page, which would make it read the file again', () => {
  expect(screen.root).toHaveProp('page', 1);
});

test('zooming keeps the page that is being read', () => {
  screen.rerender(viewAt(2));

  expect(screen.root.props).toMatchObject({ scale: 2, page: 3 });
});
