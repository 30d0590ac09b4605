<!-- The colours of the same name in src/theme/colors.ts. -->
<resources>
    <color name="header">#12233F</color>
    <color name="primary">#1D4ED8</color>
    <color name="ic_launcher_background">#12233F</color>
</resources>
