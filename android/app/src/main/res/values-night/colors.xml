<resources>
  <color name="accent">#3DAEF5</color>
  <color name="window_background">#000000</color>
</resources>
