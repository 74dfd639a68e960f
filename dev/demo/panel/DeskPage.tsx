import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';
import { Backdrop } from '../../../src/components/layout/Backdrop';
import { clamp } from '../../../src/domain/bounds';
import { RuntimeContext } from '../../../src/hooks/useRuntime';
import { nightTheme } from '../../../src/theme/theme';
import { useBundledFonts } from '../../../src/theme/useBundledFonts';
import type { Desk } from '../desk/desk';
import { Panel } from './Panel';

interface Props {
  desk: Desk;
}

const PHONE = { width: 390, height: { min: 568, max: 844 } };
const BEZEL = 10;
const MARGIN = nightTheme.space.md;

export function DeskPage({ desk }: Props): ReactElement {
  const fonts = useBundledFonts();
  const { width, height } = useWindowDimensions();
  const runtime = useSyncExternalStore(desk.runtime.subscribe, desk.runtime.get);
  const surround = 2 * (BEZEL + MARGIN);

  return (
    <ThemeProvider theme={nightTheme}>
      <Backdrop>
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <Table role="main">
            <Bezel>
              <iframe
                title="Morrowkin"
                src="?app"
                allow="autoplay"
                width={Math.min(PHONE.width, width - surround)}
                height={clamp(height - surround, PHONE.height)}
                style={{ border: 0, borderRadius: nightTheme.radius.sheet }}
              />
            </Bezel>
            <Side>
              {runtime && !fonts.isLoading && (
                <RuntimeContext value={runtime}>
                  <Panel desk={desk} />
                </RuntimeContext>
              )}
            </Side>
          </Table>
        </ScrollView>
      </Backdrop>
    </ThemeProvider>
  );
}

const Table = styled.View`
  flex-grow: 1;
  flex-flow: row wrap;
  align-items: center;
  justify-content: center;
  align-content: center;
  gap: ${({ theme }) => theme.space.xl}px;
  padding: ${MARGIN}px;
`;

const Bezel = styled.View`
  padding: ${BEZEL - 1}px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${({ theme }) => theme.radius.sheet + BEZEL}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Side = styled.View`
  width: 460px;
  max-width: 100%;
  gap: 12px;
`;
