<resources>
  <color name="icon_background">#2557E0</color>
</resources>
