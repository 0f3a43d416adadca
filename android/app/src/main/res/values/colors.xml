<resources>
    <color name="brand">#007A35</color>
    <color name="accent">@color/brand</color>
    <color name="page">#F9FAFB</color>
</resources>
