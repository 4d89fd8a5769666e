<resources>
    <color name="accent">#5AA9FF</color>
</resources>
