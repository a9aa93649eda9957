import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

/** Each directory of src/ and the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ["screens", "components", "features", "i18n", "tv", "shared"],
  screens: ["components", "features", "i18n", "tv", "shared"],
  components: ["features", "i18n", "tv", "shared"],
  platform: ["features", "i18n", "tv", "shared"],
  features: ["i18n", "tv", "shared"],
  i18n: ["shared"],
  tv: ["shared"],
  shared: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: "Imports run one way; see docs/architecture.md.",
}));

const nodeBuiltins = { group: ["node:*"], message: "Node built-ins do not exist on the phone." };

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results", "playwright-report"]),
  expoConfig,
  {
    rules: {
      "no-empty": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./src", "./index.ts", "./modules", "./plugins"],
              from: ["./dev", "./test"],
              message: "Shipped code must not import dev/ or test/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**", "index.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [nodeBuiltins] }],
      "no-restricted-globals": [
        "error",
        { name: "Buffer", message: 'Hermes has no global Buffer; import it from "buffer".' },
        { name: "crypto", message: "Hermes has no global crypto; use the injected service." },
      ],
    },
  },
  {
    files: ["src/tv/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            nodeBuiltins,
            {
              group: ["react", "react-*", "@react-*/*", "expo", "expo-*", "**/shared/react/*"],
              message: "src/tv is plain TypeScript over injected sockets.",
            },
          ],
        },
      ],
    },
  },
]);
