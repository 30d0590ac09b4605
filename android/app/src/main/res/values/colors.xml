<resources>
    <color name="navy">#12233F</color>
    <color name="primary">#1D4ED8</color>
</resources>
