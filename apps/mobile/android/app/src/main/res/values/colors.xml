<resources>
  <color name="brand">#0B6E4F</color>
  <color name="window">#F3F5F4</color>
</resources>
