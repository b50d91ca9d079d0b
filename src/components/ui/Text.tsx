import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

const VARIANT_CLASSES = {
  title: "text-[32px] font-extrabold leading-[40px] tracking-[-0.8px]",
  heading: "text-[22px] font-extrabold leading-[28px] tracking-[-0.4px]",
  name: "text-[17px] font-bold leading-[22px]",
  body: "text-[16px] leading-[22px]",
  secondary: "text-[15px] leading-[20px] text-muted-foreground",
  label: "text-[15px] font-semibold leading-[20px]",
  caption: "text-[13px] leading-[18px] text-muted-foreground",
}

type TextProps = NativeTextProps & { variant?: keyof typeof VARIANT_CLASSES }

/** A `className` that sets the font size must also set the line height. */
export function Text({ variant = "body", className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? 1.4 : 2}
      className={mergeClasses("font-sans text-foreground", VARIANT_CLASSES[variant], className)}
      {...props}
    />
  )
}
