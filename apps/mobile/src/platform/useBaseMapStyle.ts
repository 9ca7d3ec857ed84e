import { type ColorScheme, useTheme } from '@hoverbook/ui';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from './useDependencies';

const STYLE_URL_BY_SCHEME: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

interface BaseMapStyleProps {
  styleURL?: string;
  styleJSON?: string;
  onDidFinishLoadingStyle: () => void;
  onMapLoadingError: () => void;
}

/**
 * Mapbox draws no layer until a style has loaded. Without a token, or if the hosted style is
 * neither reachable nor cached, an inline style replaces it until the network state changes.
 */
export function useBaseMapStyle(hasToken: boolean): BaseMapStyleProps {
  const { network } = useDependencies();
  const { scheme, colors } = useTheme();
  const styleUrl = STYLE_URL_BY_SCHEME[scheme];
  const loadedStyleUrlRef = useRef<string | null>(null);
  const [failedStyleUrl, setFailedStyleUrl] = useState<string | null>(null);
  const isHosted = hasToken && failedStyleUrl !== styleUrl;

  useEffect(() => network.subscribe(() => setFailedStyleUrl(null)), [network]);

  const inlineStyle = {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.control } }],
  };

  return {
    ...(isHosted ? { styleURL: styleUrl } : { styleJSON: JSON.stringify(inlineStyle) }),
    onDidFinishLoadingStyle() {
      loadedStyleUrlRef.current = isHosted ? styleUrl : null;
    },
    // This also reports missing tiles, which leave a loaded style usable.
    onMapLoadingError() {
      if (loadedStyleUrlRef.current !== styleUrl) setFailedStyleUrl(styleUrl);
    },
  };
}
