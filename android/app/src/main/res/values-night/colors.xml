<resources>
    <color name="accent">#00B14F</color>
    <color name="page">#111827</color>
</resources>
