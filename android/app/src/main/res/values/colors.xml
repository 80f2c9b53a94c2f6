<resources>
  <color name="accent">#0B6FC2</color>
  <color name="icon_background">#0B6FC2</color>
  <color name="window_background">#FFFFFF</color>
</resources>
