<resources>
  <color name="window">#0D1311</color>
</resources>
