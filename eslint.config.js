const expoConfig = require("eslint-config-expo/flat")
const reactHooks = require("eslint-plugin-react-hooks")
const { defineConfig, globalIgnores } = require("eslint/config")
const globals = require("globals")

const TEST_FILES = ["**/*.test.{js,ts,tsx}"]

// Import directions

const NAVIGATION_API = ["navigation/routes.ts", "navigation/navigationRef.ts"]

/** Lets a directory of src/ import only itself and `allowedPaths` from the rest of src/. */
function restrictLayer(layer, allowedPaths) {
  return {
    target: `src/${layer}`,
    from: "src",
    except: [layer, ...allowedPaths],
    message: `src/${layer} may import only: ${[layer, ...allowedPaths].join(", ")}.`,
  }
}

const IMPORT_ZONES = [
  restrictLayer("navigation", ["screens", "components", "hooks", "lib", "services"]),
  restrictLayer("screens", ["components", "hooks", "lib", "services", ...NAVIGATION_API]),
  restrictLayer("components", ["hooks", "lib", "services", ...NAVIGATION_API]),
  restrictLayer("hooks", ["lib", "services"]),
  restrictLayer("lib", ["services"]),
  restrictLayer("device", ["services"]),
  restrictLayer("services", []),
  {
    target: ["src/*.{ts,tsx}", "dev/*/**", "dev/!(index).tsx"],
    from: "src/device",
    message: "Only the entry points choose device services.",
  },
  {
    target: ["src/*.{ts,tsx}", "src/!(device)/**"],
    from: "modules",
    message: "Only src/device may import a native module.",
  },
  {
    target: ["index.ts", "modules", "src"],
    from: ["bench", "dev", "e2e", "test"],
    message: "Production code must not import development code.",
  },
]

const LUCIDE_ROOT_IMPORTS = ["lucide-react-native", "lucide-react-native/icons"].map(name => ({
  name,
  allowTypeImports: true,
  message: "This bundles every icon. Import lucide-react-native/icons/<name>.",
}))

// No network access

const NETWORK_MESSAGE = "The app makes no network requests."
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"]
const NETWORK_METHODS = [
  "createDownloadResumable",
  "createDownloadTask",
  "createUploadTask",
  "downloadAsync",
  "downloadFileAsync",
  "uploadAsync",
]

// Accessibility. eslint-plugin-react-native-a11y does not recognize the aria-* props.

const HIDDEN_PROPS = [
  "JSXAttribute[name.name='aria-hidden']",
  "JSXAttribute[name.name='accessible'][value.expression.value=false]",
]

/** Reports a matching element that has none of `propNames`, unless it is hidden or spreads props. */
function requireProp(elementPattern, propNames, message) {
  const exemptions = [
    ...propNames.map(name => `JSXAttribute[name.name='${name}']`),
    ...HIDDEN_PROPS,
    "JSXSpreadAttribute",
  ]
  const element = `:matches([name.name=${elementPattern}], [name.property.name=${elementPattern}])`
  const conditions = exemptions.map(exemption => `:not(:has(> ${exemption}))`).join("")
  return { selector: `JSXOpeningElement${element}${conditions}`, message }
}

const LABEL_PROPS = ["aria-label", "aria-labelledby", "accessibilityLabel"]

const ACCESSIBILITY_SYNTAX = [
  requireProp(
    /Pressable$|^Touchable/,
    ["role", "accessibilityRole"],
    "A pressable element needs a role."
  ),
  requireProp(/TextInput$|^Switch$/, LABEL_PROPS, "An input needs an aria-label."),
  requireProp(
    /^(Styled|Animated)?Image$/,
    [...LABEL_PROPS, "alt"],
    "An image needs an accessibilityLabel, or aria-hidden if it is decorative."
  ),
  {
    selector:
      "JSXOpeningElement[name.name='View']:has(> JSXAttribute[name.name=/^(onAccessibilityEscape|aria-live)$/]):not(:has(> JSXAttribute[name.name='collapsable']))",
    message: "Add collapsable={false}. A flattened View is not the native parent of its children.",
  },
]

// One code path for every environment

const WEB_MESSAGE = "src/ has no browser branches. Hand in a stand-in from dev/."

const WEB_SYNTAX = [
  "BinaryExpression:has(> MemberExpression[property.name='OS']) > Literal[value='web']",
  "BinaryExpression:has(> MemberExpression[property.name='EXPO_OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
  "Literal[value=/(^| )web:/]",
].map(selector => ({ selector, message: WEB_MESSAGE }))

const HEX_COLOR_PATTERN = /#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b/i

const HEX_COLOR_SYNTAX = [
  `Literal[value=${HEX_COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${HEX_COLOR_PATTERN}]`,
].map(selector => ({ selector, message: "Use a theme token instead of a hex colour." }))

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "android", "coverage", "ios"]),
  expoConfig,
  {
    rules: {
      ...reactHooks.configs.flat["recommended-latest"].rules,
      "no-restricted-imports": ["error", { paths: LUCIDE_ROOT_IMPORTS }],
      // These parse every imported package, and TypeScript reports the same mistakes.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["index.ts", "{dev,modules,src}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-syntax": ["error", ...ACCESSIBILITY_SYNTAX],
    },
  },
  {
    files: ["index.ts", "{modules,src}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-extraneous-dependencies": ["error", { devDependencies: false }],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development behaviour belongs in dev/." },
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [...LUCIDE_ROOT_IMPORTS, { name: "expo/fetch", message: NETWORK_MESSAGE }],
          patterns: [
            {
              regex: "^es-toolkit(/[a-z]+)?$",
              message: "Import es-toolkit/<category>/<function>. Metro bundles a whole category.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      "no-restricted-syntax": ["error", ...ACCESSIBILITY_SYNTAX, ...WEB_SYNTAX],
    },
  },
  {
    files: ["src/{components,screens}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...ACCESSIBILITY_SYNTAX,
        ...WEB_SYNTAX,
        ...HEX_COLOR_SYNTAX,
      ],
    },
  },
])
